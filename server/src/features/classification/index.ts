export { classify, CLASSIFIER_VERSION } from "./classify";
export { agreeOn, type Evidence, type Hold, type SourceHints, type Verdict } from "./verdict";
