/** A closed page cannot poll. Its member gets e-mail. */
export function useBackgroundCheck(): void {}
