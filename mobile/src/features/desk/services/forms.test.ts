import { readCoordinates } from "./coordinates";
import { writeEnd, writeStart } from "./typedTimes";

test.each([
  "40.5, -74.25",
  " (40.5 −74.25) ",
  "40,5, -74,25",
  "40.50000° N, 74.25000° W",
  `40°30'00.0"N 74°15'00.0"W`,
  "https://maps.example.org/place/Hall/@41.1,-75.9,17z/data=!3d40.5!4d-74.25",
  "https://maps.example.org/?ll=40.5%2C-74.25&q=Hall",
  "https://maps.example.org/#map=19/40.5/-74.25",
  "geo:40.5,-74.25",
])("%s is read as coordinates", (pasted) => {
  expect(readCoordinates(pasted)).toEqual({ lat: 40.5, lng: -74.25 });
});

test.each(["", "40.5", "12 Main Street", "140.5, 74", "https://maps.example.org/s/Ab12"])("%s is not", (pasted) => {
  expect(readCoordinates(pasted)).toBeUndefined();
});

test("times are read as people type them, and an end with no date may pass midnight", () => {
  const at = (time: string, date = "2030-06-30") => ({ date, time });
  const clocks = ["8pm", "8:30 PM", "20.30", "930", "12am", "", "late"].map((time) => writeStart(at(time)).slice(11));
  expect(clocks).toEqual(["20:00", "20:30", "20:30", "09:30", "00:00", "", "late"]);
  expect(["11pm", "2am", ""].map((time) => writeEnd(at(time, ""), at("20:00")))).toEqual([
    "2030-06-30 23:00",
    "2030-07-01 02:00",
    "",
  ]);
});
