import { sql } from "../../infrastructure/database";
import { followerOn } from "../eventRules";

export const swipesFollower = followerOn(sql`swipes`);
export const matchesFollower = followerOn(sql`matches`);
