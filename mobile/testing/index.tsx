import { fillPath, type Route, type Tokens } from "@meetup/contract";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { App } from "@/App";
import { storeTokens } from "@/services/device/tokenStore";
import { endSession, useSession } from "@/services/session";
import { control } from "./control";

configure({ asyncUtilTimeout: 30_000 });

export const LOCATION_BUTTON = process.env.EXPO_OS === "ios" ? "Continue" : "Allow location";

export type Member = Tokens & { id: string; email: string };

/** This test file's own real server. */
export const server = {
  addAccount: (): Promise<Member> => control("addAccount"),
  addMember: (profile: object = {}): Promise<Member> => control("addMember", profile),
  addEvent: (columns: object = {}): Promise<string> => control("addEvent", columns),
  codeFor: (email: string): Promise<string> => control("codeFor", email),
  query: (text: string): Promise<Record<string, unknown>[]> => control("query", text),
  jpeg: async () => Buffer.from(await control("jpegBase64"), "base64"),
  /** Calls the API as another member's phone would. */
  async call(
    member: Tokens,
    route: Route,
    { params, body }: { params?: Record<string, unknown>; body?: unknown } = {},
  ) {
    const url = process.env.EXPO_PUBLIC_SERVER_URL + fillPath(route.path, params);
    return (
      await axios({
        url,
        method: route.method,
        data: body,
        headers: { authorization: `Bearer ${member.sessionToken}` },
      })
    ).data;
  },
};

/** The whole app, signed in as `member` if one is given. */
export async function launchApp(member?: Tokens) {
  if (member) await storeTokens({ sessionToken: member.sessionToken, refreshToken: member.refreshToken });
  useSession.setState({ tokens: undefined, ended: undefined });
  render(<App />);
}

/** Presses a control once it is there and enabled. A tab is a button on iOS, and a tab on Android. */
export async function press(name: string | RegExp, role: string | RegExp = /^(button|tab)$/) {
  fireEvent.press(await waitFor(() => screen.getByRole(role, { name, disabled: false })));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

// A real server answers when it likes, and not inside `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => act(() => endSession("signedOut")));
