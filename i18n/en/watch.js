export default {
  watch: {
    openPhone: "Open Day Board on your iPhone",
  },
};
