export { testServer, type TestMember, type TestServer } from "../../server/testing";
export * from "./onboarding";
export * from "./phone";
