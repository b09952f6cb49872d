// These run in one process, so that the files are imported once.
import './figures.js';
import './profile.js';
import './search.js';
import './words.js';
