// Load this module with `import()`: it brings in the parsers, which launch must not evaluate.
export { pickSource, readFile } from './files/readFile';
export { readText } from './files/readText';
export { planImport } from './planImport';
