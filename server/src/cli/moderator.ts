import { emailAddress, type Role } from "@meetup/contract";
import { setRole } from "../features/members";
import { withDatabase } from "./database";
import { CommandFailure } from "./failure";

export async function changeRole(typedAddress: string, role: Role): Promise<void> {
  const { data: email } = emailAddress.safeParse(typedAddress);
  if (!email) throw new CommandFailure(`"${typedAddress}" is not an e-mail address. Give one like name@example.org.`);
  await withDatabase(async (db) => {
    const given = await setRole(db, email, role);
    if (!given) {
      throw new CommandFailure(
        `No account has the address ${email}. Check its spelling, or sign up with it in the app and run this again.`,
      );
    }
    if (given !== role) {
      throw new CommandFailure(`${email} signs in with REVIEW_CODE, so it cannot be a moderator. Use another account.`);
    }
    console.log(
      role === "moderator"
        ? `${email} is a moderator. The queue is in the app's Settings.`
        : `${email} is not a moderator any more.`,
    );
  });
}
