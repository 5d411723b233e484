export default {
  watch: {
    openPhone: "iPhone’unuzda Day Board’u açın",
  },
};
