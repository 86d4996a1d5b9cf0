import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { size, type Tone } from "@/constants/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = TouchableProps & { icon: IconName; label: string; tone?: Tone };

export function IconButton({ icon, label, tone, style, ...rest }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
});
