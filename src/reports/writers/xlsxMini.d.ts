/** The slim build that the library's README names. Without the old file formats it is 0.9 MB less bytecode. */
declare module 'xlsx/dist/xlsx.mini.min.js' {
  const xlsx: typeof import('xlsx');
  export default xlsx;
}
