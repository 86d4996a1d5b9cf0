import { bounds, type Person } from "@meetup/contract";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Blank } from "@/components/feedback/Blank";
import { Loaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Labelled } from "@/components/ui/Labelled";
import { Page } from "@/components/ui/Page";
import { TextField } from "@/components/ui/TextField";
import { space } from "@/constants/tokens";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useSubmit } from "@/hooks/useSubmit";
import type { MemberProps } from "@/navigation/types";
import { MemberRow } from "@/features/chat/components/MemberRow";
import { useGroupCandidates } from "@/features/chat/hooks/useChats";
import { createGroup } from "@/features/chat/services/chats.service";
import { nameAndAge } from "@/features/chat/services/wording";

const { min, max } = bounds.groupOthers;

export function NewGroupScreen({ navigation, route: { params } }: MemberProps<"NewGroup">): ReactElement {
  const { eventId } = params;
  const candidates = useGroupCandidates(eventId);
  const [name, setName] = useState("");
  const [picked, setPicked] = useState<string[]>([]);
  const [createdId, setCreatedId] = useState<string>();
  // Someone who was picked may have stopped going since.
  const memberIds = picked.filter((id) => candidates.data?.some((person) => person.id === id));
  const create = useSubmit({ eventId, name, memberIds }, createGroup, {
    shownFields: ["name", "memberIds"],
    onSuccess: setCreatedId,
    onError: () => void candidates.refetch(),
  });

  useLeaveGuard(name.trim() !== "" && !createdId);
  useEffect(() => {
    if (createdId) navigation.replace("Chat", { conversationId: createdId });
  }, [createdId, navigation]);

  function choice(person: Person): ReactElement {
    const checked = memberIds.includes(person.id);
    const toggle = (): void =>
      setPicked(checked ? memberIds.filter((id) => id !== person.id) : [...memberIds, person.id]);
    return (
      <MemberRow
        key={person.id}
        photo={person.photos[0]}
        name={nameAndAge(person)}
        role="checkbox"
        aria-checked={checked}
        onPress={toggle}
      >
        <Icon name={checked ? "checkbox" : "square-outline"} tone={checked ? "primary" : "muted"} />
      </MemberRow>
    );
  }

  const enough = (candidates.data?.length ?? 0) >= min;
  const footer = enough && (
    <Button label="Create group" busy={create.busy} disabled={create.disabled} onPress={() => create.run()} />
  );
  return (
    <Page title="Create group chat" footer={footer}>
      <Loaded query={candidates}>
        {(people) =>
          enough ? (
            <>
              <TextField label="Group name" value={name} error={create.fields.name} onChangeText={setName} />
              <Labelled
                label={`Choose ${min} to ${max} of your matches`}
                hint="They will see each other's profiles and messages."
                error={create.fields.memberIds}
              >
                <View style={styles.people}>{people.map(choice)}</View>
              </Labelled>
            </>
          ) : (
            <Blank
              icon="people-outline"
              title="Not enough people yet"
              text={`A group needs at least ${min} of your matches to be going to this event.`}
            >
              <Button label="See people going" onPress={() => navigation.replace("People", { eventId })} />
            </Blank>
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ people: { gap: space.gap } });
