// Stands in for the phone's scheduler, behind the calls that the app makes.
const defined = new Map();
const registered = new Set();

/** Runs what is registered, as the phone does when it likes, and gives each task's result. */
exports.wakeApp = () => Promise.all([...registered].map((name) => defined.get(name)()));
exports.registeredTasks = registered;

exports.taskManager = { defineTask: (name, task) => void defined.set(name, task) };

exports.backgroundTask = {
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: async (name) => void registered.add(name),
  unregisterTaskAsync: async (name) => void registered.delete(name),
};
