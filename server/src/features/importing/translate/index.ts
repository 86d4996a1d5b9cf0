export { cleanRecords, type CleanContext, type Cleaned, type CleanInput } from "./cleanRecords";
export { importWindow, type Span } from "./horizon";
export { firstDayId } from "./spans";
