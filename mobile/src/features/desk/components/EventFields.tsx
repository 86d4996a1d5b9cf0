import { category } from "@meetup/contract";
import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { Button } from "@/components/ui/Button";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { Labelled } from "@/components/ui/Labelled";
import { Picture } from "@/components/ui/Picture";
import { TextField } from "@/components/ui/TextField";
import { radius, space } from "@/constants/tokens";
import { CATEGORIES } from "@/features/events/services/categories";
import type { EventForm } from "@/features/desk/hooks/useEventForm";
import type { EventValues, FormField } from "@/features/desk/services/eventForm";
import { CityField } from "./CityField";
import { TimeField } from "./TimeField";

const CATEGORY_OPTIONS = category.options.map((value) => ({ value, label: CATEGORIES[value].label }));
const STATUS_OPTIONS = [
  { value: "scheduled", label: "Going ahead" },
  { value: "cancelled", label: "Cancelled" },
] as const;
const AS_TYPED = { autoCorrect: false, autoCapitalize: "none" } as const;

type TextName = { [Field in FormField]: string extends EventValues[Field] ? Field : never }[FormField];

type Props = {
  form: EventForm;
  fields: FormField[];
  /** The picture that the event has now. */
  imageUrl?: string | null;
  below?: (field: FormField) => ReactNode;
};

export function EventFields({ form, fields, imageUrl, below }: Props): ReactElement {
  const { values, set, save } = form;
  const errors = save.fields;

  const text = (field: TextName, label: string, more?: TextInputProps & { hint?: string }): ReactElement => (
    <TextField
      label={label}
      value={values[field]}
      error={errors[field]}
      onChangeText={(typed) => set(field, typed)}
      {...more}
    />
  );
  const time = (field: "startsAt" | "endsAt", name: string, hint: string): ReactElement => (
    <TimeField
      name={name}
      hint={hint}
      value={values[field]}
      error={errors[field]}
      onChange={(typed) => set(field, typed)}
    />
  );

  const controls: Record<FormField, ReactElement> = {
    title: text("title", "Title"),
    startsAt: time("startsAt", "Start", "On the venue's clocks. The time may stay empty."),
    endsAt: time("endsAt", "End", "Optional. A time alone is enough."),
    venueName: text("venueName", "Venue"),
    addressText: text("addressText", "Address"),
    cityId: (
      <CityField
        {...form.citySearch}
        name={values.cityId.name}
        error={errors.cityId}
        onChoose={(city) => set("cityId", city)}
      />
    ),
    lat: text("lat", "Coordinates", { ...AS_TYPED, hint: "Optional. Paste them, or a map link." }),
    category: (
      <ChoiceGroup
        label="Category"
        options={CATEGORY_OPTIONS}
        chosen={values.category}
        error={errors.category}
        onChoose={(chosen) => set("category", chosen)}
      />
    ),
    status: (
      <ChoiceGroup<EventValues["status"]>
        label="Status"
        options={STATUS_OPTIONS}
        chosen={values.status}
        error={errors.status}
        onChoose={(chosen) => set("status", chosen)}
      />
    ),
    organiser: text("organiser", "Organiser"),
    officialUrl: text("officialUrl", "Link", { ...AS_TYPED, inputMode: "url" }),
    description: text("description", "Description", { multiline: true }),
    timeZone: text("timeZone", "Time zone", AS_TYPED),
    posterId: (
      <Labelled label="Poster" error={errors.posterId}>
        {values.posterId ? (
          <Image source={values.posterId.uri} accessibilityLabel="The new poster" style={styles.poster} />
        ) : (
          imageUrl && <Picture path={imageUrl} style={styles.poster} />
        )}
        <Button kind="outline" icon="image-outline" label="Choose a poster" onPress={form.pickPoster} />
      </Labelled>
    ),
  };

  return (
    <>
      {fields.map((field) => (
        <View key={field} style={styles.field}>
          {controls[field]}
          {below?.(field)}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  poster: { width: "100%", aspectRatio: 2.1, borderRadius: radius.card },
});
