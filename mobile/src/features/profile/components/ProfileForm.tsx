import { allTags, bounds, codePoints, type Gender, type ShowMe } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ChoiceGroup, type Option } from "@/components/ui/ChoiceGroup";
import { Labelled } from "@/components/ui/Labelled";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { space } from "@/constants/tokens";
import type { ProfileFormState } from "@/features/profile/hooks/useProfileForm";
import { PhotoGrid } from "./PhotoGrid";

const TAGS = allTags.map(({ id, label }) => ({ value: id, label }));

const GENDERS: Option<Gender | null>[] = [
  { value: "woman", label: "Woman" },
  { value: "man", label: "Man" },
  { value: "nonbinary", label: "Nonbinary" },
  { value: null, label: "Rather not say" },
];

const SHOW_ME: Option<ShowMe>[] = [
  { value: "everyone", label: "Everyone" },
  { value: "women", label: "Women" },
  { value: "men", label: "Men" },
  { value: "nonbinary", label: "Nonbinary people" },
];

export function ProfileForm({ form }: { form: ProfileFormState }): ReactElement {
  const { draft, change, errors, uploads } = form;
  const toggleTag = (tag: string): void =>
    change({ tags: draft.tags.includes(tag) ? draft.tags.filter((other) => other !== tag) : [...draft.tags, tag] });
  const age = { inputMode: "numeric", maxLength: 3, placeholder: "Any", boxStyle: styles.age } as const;

  return (
    <>
      <Labelled
        label="Photos"
        hint={`Add up to ${bounds.photos.max}. Tap one to make it your main photo.`}
        error={uploads.error ?? errors.photoIds}
      >
        <PhotoGrid photoIds={draft.photoIds} uploads={uploads} onChange={(photoIds) => change({ photoIds })} />
      </Labelled>
      <TextField
        label="Display name"
        value={draft.displayName}
        onChangeText={(displayName) => change({ displayName })}
        error={errors.displayName}
        autoComplete="given-name"
      />
      <TextField
        label="Bio (optional)"
        value={draft.bio}
        onChangeText={(bio) => change({ bio })}
        hint={`${codePoints(draft.bio)} of ${bounds.bio}`}
        error={errors.bio}
        multiline
      />
      <ChoiceGroup
        label="Gender (optional)"
        options={GENDERS}
        chosen={draft.gender}
        onChoose={(gender) => change({ gender })}
      />
      <ChoiceGroup label="Show me" options={SHOW_ME} chosen={draft.showMe} onChoose={(showMe) => change({ showMe })} />
      <View style={styles.ages}>
        <TextField
          {...age}
          label="Youngest age"
          value={draft.minAge}
          onChangeText={(minAge) => change({ minAge })}
          error={errors.minAge}
        />
        <TextField
          {...age}
          label="Oldest age"
          value={draft.maxAge}
          onChangeText={(maxAge) => change({ maxAge })}
          error={errors.maxAge}
        />
      </View>
      <SwitchRow
        label="Only show me to people I would see"
        detail="People outside your choices above will not see your card."
        value={draft.onlyPeopleIWouldSee}
        onChange={(onlyPeopleIWouldSee) => change({ onlyPeopleIWouldSee })}
      />
      <ChoiceGroup
        label={`Interests: choose ${bounds.tags.min} to ${bounds.tags.max}`}
        hint={`${draft.tags.length} chosen`}
        options={TAGS}
        chosen={draft.tags}
        onChoose={toggleTag}
        error={errors.tags}
      />
    </>
  );
}

/** The form is long, so the first mistake is repeated where the member is looking. */
export function SaveProfileButton({ form, label }: { form: ProfileFormState; label: string }): ReactElement {
  const { save, errors } = form;
  return (
    <Labelled error={Object.values(errors)[0]}>
      <Button label={label} busy={save.busy} disabled={save.disabled} onPress={() => save.run()} />
    </Labelled>
  );
}

const styles = StyleSheet.create({ ages: { flexDirection: "row", gap: space.gap }, age: { flex: 1 } });
