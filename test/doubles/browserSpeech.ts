function installSpeechSynthesis(locale) {
  let activeUtterance;
  const endUtterance = () => {
    const utterance = activeUtterance;
    activeUtterance = undefined;
    utterance?.onend?.({});
  };
  window.speechDouble = { getUtterance: () => activeUtterance, endUtterance };
  window.SpeechSynthesisUtterance = class {};
  Object.assign(window.speechSynthesis, {
    getVoices: () => [{ voiceURI: "test-voice", name: "Test voice", lang: locale }],
    speak: (utterance) => (activeUtterance = utterance),
    cancel: endUtterance,
  });
}

/** Gives the page one voice, whose utterances last until the test ends them. Call before `goto`. */
export async function installBrowserSpeech(page, locale) {
  await page.addInitScript(installSpeechSynthesis, locale);
  return {
    getActiveText: () => page.evaluate(() => window.speechDouble.getUtterance()?.text),
    getActiveRate: () => page.evaluate(() => window.speechDouble.getUtterance()?.rate),
    endUtterance: () => page.evaluate(() => window.speechDouble.endUtterance()),
  };
}
