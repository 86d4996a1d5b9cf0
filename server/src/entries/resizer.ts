import { resize, type Resizing } from "../infrastructure/resizing";

// Answers with the JPEG, or with null for a damaged picture. The server then ends this process.
process.on("disconnect", () => process.exit());
process.once("message", (resizing: Resizing) => {
  void resize(resizing)
    .catch(() => null)
    .then((jpeg) => process.send?.(jpeg));
});
