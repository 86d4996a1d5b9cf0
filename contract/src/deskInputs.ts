import * as z from "zod";
import { bounds } from "./limits";
import { id, typedLine } from "./values";

const LATITUDE = "The latitude is a number from -90 to 90.";
const LONGITUDE = "The longitude is a number from -180 to 180.";
export const lat = z.number(LATITUDE).min(-90, LATITUDE).max(90, LATITUDE);
export const lng = z.number(LONGITUDE).min(-180, LONGITUDE).max(180, LONGITUDE);
export const yesOrNo = z.boolean("Use true or false.");
export const searched = typedLine("The search", { max: bounds.searchText }).optional();
export const line = { max: bounds.eventLine };
export const into = z.object({ intoId: id });
