// The one entry that screens load, with `await import()`, so that the file parsers stay out of start-up.
export { exportTasks } from "./exportTasks";
export { planImport, runImport } from "./importTasks";
