import { DEFAULT_SERVICE_NAME } from "@meetup/contract";
import { useQuery } from "@tanstack/react-query";
import { describeService, type Service } from "@/features/auth/services/signIn.service";

const UNTIL_KNOWN: Service = { demo: false, serviceName: DEFAULT_SERVICE_NAME };

export function useService(): Service {
  return useQuery({ queryKey: ["service"], queryFn: describeService, staleTime: Infinity }).data ?? UNTIL_KNOWN;
}
