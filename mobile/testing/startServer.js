const { control } = require("./control");

module.exports = async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = await control("start");
};
