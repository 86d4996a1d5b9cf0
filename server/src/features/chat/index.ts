export { closeDirectConversation, openDirectConversation, refreshChatsWith, separateInGroups } from "./membership";
