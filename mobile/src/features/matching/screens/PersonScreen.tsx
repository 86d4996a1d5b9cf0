import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Blank } from "@/components/feedback/Blank";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Card } from "@/components/ui/Card";
import { MenuButton, type MenuItem } from "@/components/ui/MenuButton";
import { Page } from "@/components/ui/Page";
import type { MemberProps } from "@/navigation/types";
import { failedWith } from "@/services/api/apiError";
import { useSafetyActions } from "@/features/safety/hooks/useSafetyActions";
import { PersonFacts } from "@/features/matching/components/PersonFacts";
import { PhotoPager } from "@/features/matching/components/PhotoPager";
import { useMatches, usePerson } from "@/features/matching/hooks/useMatches";
import { useUnmatch } from "@/features/matching/hooks/useUnmatch";
import { tellAFriend } from "@/features/matching/services/tellAFriend";

export function PersonScreen({ navigation, route: { params } }: MemberProps<"Person">): ReactElement {
  const query = usePerson(params.userId);
  const match = useMatches().data?.find(({ person }) => person.id === params.userId);
  const unmatchItem = useUnmatch(() => navigation.popToTop());
  const safetyItems = useSafetyActions({
    conversationId: params.groupId ?? match?.conversationId,
    onBlocked: () => navigation.goBack(),
  });
  const gone = failedWith(query.error, "not_found");
  // A match's profile is kept with the match, and so opens offline.
  const person = gone ? undefined : (query.data ?? match?.person);

  const menu: MenuItem[] = match ? [tellAFriend(match), unmatchItem({ matchId: match.id, person: match.person })] : [];
  return (
    <Page
      title="Profile"
      actions={person && <MenuButton title={person.displayName} items={[...menu, ...safetyItems(person)]} />}
    >
      {person ? (
        <Card style={styles.card}>
          <PhotoPager person={person} style={styles.photo} />
          <PersonFacts person={person} />
        </Card>
      ) : gone ? (
        <Blank icon="person-outline" title="This profile is not available" />
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  photo: { aspectRatio: 4 / 5 },
});
