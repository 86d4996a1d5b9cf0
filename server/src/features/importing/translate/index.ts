export { cleanRecords, type CleanContext, type Cleaned, type CleanInput } from "./cleanRecords";
export { firstDayId } from "./spans";
