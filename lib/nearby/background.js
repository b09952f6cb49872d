import { listenForArrivals } from './watcher';

listenForArrivals();
