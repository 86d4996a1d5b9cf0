import { bounds } from "@meetup/contract";
import type { ReactElement } from "react";
import { TextField } from "./TextField";

type Props = {
  label: string;
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
};

export function SearchField(props: Props): ReactElement {
  return (
    <TextField
      noVisibleLabel
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      clearButtonMode="while-editing"
      maxLength={bounds.searchText}
      {...props}
    />
  );
}
