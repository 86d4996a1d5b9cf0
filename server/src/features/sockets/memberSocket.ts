import { closeCodes } from "@meetup/contract";
import { WebSocket } from "ws";
import { sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { MINUTE } from "../../infrastructure/time";
import { recordPresence } from "../notifications";

const STRAY_FRAMES_A_MINUTE = 1000;

/** Its state is fields and not closures, which would cost every idle socket memory. */
export class MemberSocket extends WebSocket {
  userId = "";
  sessionId = "";
  answeredPing = true;
  private strayFrames = 0;
  private strayMinute = 0;

  /** Counts a frame that stored no message: a refused one, a malformed one or a ping. Too many close the socket. */
  countStrayFrame(now: Date): void {
    const minute = Math.floor(now.getTime() / MINUTE);
    if (minute !== this.strayMinute) [this.strayMinute, this.strayFrames] = [minute, 0];
    if (++this.strayFrames <= STRAY_FRAMES_A_MINUTE) return;
    this.close(closeCodes.flooding, `At most ${STRAY_FRAMES_A_MINUTE} refused frames a minute.`);
    // What it has sent since is not even read.
    this.pause();
  }
}

/**
 * Closes the sockets whose session has ended, and notes the others' members as present. A socket outlives its token,
 * but not its session. This catches a sign-out or suspension that raced the handshake, or whose order was lost.
 */
export async function checkSessions({ db, clock, log }: Services, sockets: MemberSocket[]): Promise<void> {
  try {
    const live = await db.many<{ id: string; userId: string }>(sql`
      SELECT s.id, u.id AS "userId" FROM sessions s JOIN users u ON u.id = s.user_id
      WHERE s.id = ANY (${sockets.map(({ sessionId }) => sessionId)})
        AND u.status = 'active' AND s.refresh_expires_at > ${clock()}`);
    const liveIds = new Set(live.map(({ id }) => id));
    for (const socket of sockets) if (!liveIds.has(socket.sessionId)) socket.close(closeCodes.checkSession);
    const presentIds = live.map(({ userId }) => userId);
    await recordPresence(db, presentIds, clock());
  } catch (err) {
    log.warn({ err }, "could not check the sockets' sessions");
  }
}
