import TextRecognition from '@react-native-ml-kit/text-recognition';

/** The lines of text in a picture. It rejects where ML Kit is missing, as in Expo Go. */
export async function recognizeLines(uri) {
  const { blocks } = await TextRecognition.recognize(uri);
  return blocks.flatMap(({ lines }) => lines.map(({ text }) => text));
}
