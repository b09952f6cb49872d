import { register } from 'node:module';

register('./resolveAlias.js', import.meta.url);
