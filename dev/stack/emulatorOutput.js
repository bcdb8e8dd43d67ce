const FUNCTION_OUTPUT_PATTERN = /^>|Error/;
const ROUTINE_LOG_PATTERN = /"severity":"(DEBUG|INFO)"/;

/** Prints `line` of the Firebase CLI's output if it is an error or a function's own warning. */
export function printFunctionProblem(line) {
  if (FUNCTION_OUTPUT_PATTERN.test(line) && !ROUTINE_LOG_PATTERN.test(line)) console.warn(line);
}
