import { Image, type ImageProps } from "expo-image";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { palette } from "@/constants/tokens";
import { usePictureSource } from "@/services/device/pictures";

type Props = Omit<ImageProps, "source"> & {
  /** As the API gives it, such as `/photos/<id>?size=small`. */
  path: string;
};

/** A picture from our server, which serves them only to members. */
export const Picture = memo(function Picture({ path, style, accessibilityLabel = "", ...rest }: Props): ReactElement {
  return (
    <Image
      source={usePictureSource(path)}
      recyclingKey={path}
      accessibilityLabel={accessibilityLabel}
      draggable={false}
      style={[styles.waiting, style]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({ waiting: { backgroundColor: palette.quiet } });
