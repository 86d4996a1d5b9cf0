import { readFile } from "node:fs/promises";
import type { Category, Gender } from "@meetup/contract";
import { packagePath } from "../../infrastructure/paths";

/** A repeating event that every sample city has, `km` from its centre. */
export type SampleEvent = {
  title: string;
  category: Category;
  venue: string;
  km: number;
  time?: string;
  description: string;
};
export type SampleMember = { gender: Gender; born: number; tags: string[]; bio: string };
export type SampleData = { cities: string[]; events: SampleEvent[]; members: SampleMember[] };

export async function readSampleData(): Promise<SampleData> {
  return JSON.parse(await readFile(packagePath("server/data/samples.json"), "utf8")) as SampleData;
}
