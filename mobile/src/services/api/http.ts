import { bounds } from "@meetup/contract/limits";
import axios from "axios";
import { serverUrl } from "./serverUrl";

export const http = axios.create({
  baseURL: serverUrl,
  timeout: bounds.requestTimeoutMs,
  transitional: { clarifyTimeoutError: true },
});
