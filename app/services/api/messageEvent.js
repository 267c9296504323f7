// React Native has no such global, and partysocket makes one for each message.
globalThis.MessageEvent ??= class extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};
