/** Sound annotations such as [BLANK_AUDIO], (music) and *coughs*. */
const ANNOTATIONS = /\[[^\]]*\]|\([^)]*\)|（[^）]*）|\*[^*]*\*/g;
const SUBTITLE_CREDIT = /amara\.org|dimatorzok|^untertitel\w* (im auftrag )?des zdf|^altyazı m\.k/i;

/** Video sign-offs that Whisper invents for silence. A plain "thank you" is real speech. */
const SIGN_OFFS = [
  "you",
  "Thank you for watching",
  "Thanks for watching",
  "Gracias por ver el video",
  "Merci d'avoir regardé cette vidéo",
  "Vielen Dank fürs Zuschauen",
  "Grazie per la visione",
  "Obrigado por assistir",
  "Bedankt voor het kijken",
  "Dziękuję za oglądanie",
  "Спасибо за просмотр",
  "Продолжение следует",
  "Abone olmayı unutmayın",
  "İzlediğiniz için teşekkür ederim",
  "اشتركوا في القناة",
  "شكرا على المشاهدة",
  "देखने के लिए धन्यवाद",
  "ご視聴ありがとうございました",
  "시청해주셔서 감사합니다",
  "谢谢观看",
  "謝謝觀看",
];

function toPhraseKey(text: string): string {
  return text.toLowerCase().replace(/\P{L}/gu, "");
}

const SIGN_OFF_KEYS = new Set(SIGN_OFFS.map(toPhraseKey));

/** Tests whether the whole of `transcript` is what a speech model returns for silence. */
export function isSilenceTranscript(transcript: string): boolean {
  const speech = transcript.replace(ANNOTATIONS, "").trim();
  const hasContent = /[\p{L}\p{N}]/u.test(speech);
  return !hasContent || SUBTITLE_CREDIT.test(speech) || SIGN_OFF_KEYS.has(toPhraseKey(speech));
}
