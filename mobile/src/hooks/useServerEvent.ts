import { useEffect, useEffectEvent } from "react";
import { onServerEvent, type SocketEventData, type SocketEventType } from "@/services/socket/memberSocket";

/** Hears one kind of socket event while mounted. Frames sent while away are gone: refetch on `connected`. */
export function useServerEvent<Type extends SocketEventType>(
  type: Type,
  handle: (data: SocketEventData<Type>) => unknown,
): void {
  const onEvent = useEffectEvent(handle);
  useEffect(() => onServerEvent(type, (data) => onEvent(data)), [type]);
}
