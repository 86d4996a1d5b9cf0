const axios = require("axios");

/** Calls a method of this test file's server. */
exports.control = async (method, ...args) => {
  const { data } = await axios.post(process.env.TEST_CONTROL_URL, {
    url: process.env.EXPO_PUBLIC_SERVER_URL,
    method,
    args,
  });
  if (data.error) throw new Error(data.error);
  return data.result;
};
