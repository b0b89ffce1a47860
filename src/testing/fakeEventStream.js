/** Makes `services.fetchStream` answer with a stream whose latest connection the test writes to. */
export function createFakeEventStream(services) {
  let pushResult;

  function getReader() {
    const results = [];
    let notifyReader;
    pushResult = (result) => {
      results.push(result);
      notifyReader?.();
    };
    return {
      async read() {
        if (results.length === 0) await new Promise((resolve) => (notifyReader = resolve));
        return results.shift();
      },
    };
  }

  function sendText(text) {
    pushResult({ done: false, value: new TextEncoder().encode(text) });
  }

  services.fetchStream.mockResolvedValue({ status: 200, body: { getReader } });
  return {
    sendText,
    sendEvent: (type, data = {}) => sendText(`event: ${type}\ndata: ${JSON.stringify(data)}\n\n`),
    endStream: () => pushResult({ done: true }),
  };
}
