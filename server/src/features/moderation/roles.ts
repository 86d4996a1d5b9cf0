import type { Role } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";

/** False when no account has the address. */
export async function setRole(db: Queries, email: string, role: Role): Promise<boolean> {
  return (await db.run(sql`UPDATE users SET role = ${role} WHERE email = ${email}`)) > 0;
}
