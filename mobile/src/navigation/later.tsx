import { createElement, type ComponentType, type ReactElement } from "react";
import { useLaterParts, WhileLoading } from "./partLoader";
import type * as Parts from "./laterParts";

type Name = keyof typeof Parts;

const standIns = new Map<Name, ComponentType>();

function standInFor(name: Name): ComponentType {
  return function Later(props): ReactElement {
    const parts = useLaterParts();
    return parts ? createElement(parts[name] as ComponentType, props) : <WhileLoading />;
  };
}

/** A component from `laterParts.ts`, whose code runs when it is first shown. A name always gives the same component. */
export function later<N extends Name>(name: N): (typeof Parts)[N] {
  if (!standIns.has(name)) standIns.set(name, standInFor(name));
  return standIns.get(name) as (typeof Parts)[N];
}
