/** A tag's place in this list is its bit in the stored mask: only append, and keep to 63. */
const LABELS = [
  "Jazz", "Rock", "Pop", "Hip-hop", "Techno", "House", "Indie", "Metal", "Classical", "Folk",
  "Soul", "Latin", "Punk", "Vinyl", "Karaoke", "Dancing", "Festivals", "Comedy", "Theatre", "Film",
  "Museums", "Photography", "Painting", "Design", "Books", "Poetry", "History", "Architecture", "Fashion", "Crafts",
  "Cooking", "Baking", "Street food", "Coffee", "Wine", "Craft beer", "Vegan food", "Alcohol-free", "Running", "Cycling",
  "Hiking", "Climbing", "Swimming", "Yoga", "Football", "Basketball", "Tennis", "Winter sports", "Board games", "Video games",
  "Quizzes", "Anime", "Science", "Technology", "Languages", "Travel", "Volunteering", "Gardening", "Dogs", "Cats",
]; // prettier-ignore

export type Tag = { id: string; label: string };

export const allTags: readonly Tag[] = LABELS.map((label) => ({ id: label.toLowerCase().replace(" ", "-"), label }));

const labelsById = new Map(allTags.map((tag) => [tag.id, tag.label]));

export function isTag(tagId: string): boolean {
  return labelsById.has(tagId);
}

export function tagLabel(tagId: string): string {
  return labelsById.get(tagId) ?? tagId;
}
