import type { Counts } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { Loaded } from "@/components/feedback/Loaded";
import { Card } from "@/components/ui/Card";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { Copy } from "@/components/ui/Copy";
import { Page } from "@/components/ui/Page";
import { WeekBars } from "@/features/desk/components/WeekBars";
import { useFigures } from "@/features/desk/hooks/useDesk";
import { counted } from "@/features/desk/services/wording";

type Figure = keyof Counts;

const FIGURES: Record<Figure, { label: string; meaning: string }> = {
  signUps: { label: "Sign-ups", meaning: "New accounts." },
  profiles: { label: "Profiles", meaning: "Accounts that finished their profile." },
  marks: { label: "Marks", meaning: "Events marked as interested or going." },
  marksWithPeople: { label: "Marks with people", meaning: "The share of marks whose deck has had someone in it." },
  matches: { label: "Matches", meaning: "Two members who liked each other." },
  firstMessages: { label: "First messages", meaning: "Matches in which someone wrote." },
};
const OPTIONS = (Object.keys(FIGURES) as Figure[]).map((value) => ({ value, label: FIGURES[value].label }));

/** `most` is the count that fills a bar. */
function barOf(figure: Figure, counts: Counts, most: number): { length: number; text: string } {
  if (figure !== "marksWithPeople") return { length: counts[figure] / most, text: counts[figure].toLocaleString("en") };
  const share = counts.marksWithPeople / Math.max(1, counts.marks);
  return { length: share, text: counts.marks > 0 ? `${Math.round(share * 100)}%` : "–" };
}

export function FiguresScreen(): ReactElement {
  const query = useFigures();
  const [figure, setFigure] = useState<Figure>("signUps");
  const { label, meaning } = FIGURES[figure];
  return (
    <Page title="Figures" subtitle={query.data && counted(query.data.members, "member")}>
      <ChoiceGroup label="By week" options={OPTIONS} chosen={figure} onChoose={setFigure} />
      <Loaded query={query}>
        {({ weeks, ...totals }) => {
          const most = Math.max(1, ...weeks.map((week) => week[figure]));
          return (
            <Card>
              <Copy role="heading" aria-level={2} variant="cardTitle">
                {`${label}: ${barOf(figure, totals, most).text} in all`}
              </Copy>
              <Copy variant="meta" tone="muted">
                {meaning} Weeks begin on Monday.
              </Copy>
              <WeekBars
                label={label}
                bars={weeks.map((week) => ({ week: week.week, ...barOf(figure, week, most) })).reverse()}
              />
            </Card>
          );
        }}
      </Loaded>
    </Page>
  );
}
