import { Platform, StyleSheet } from 'react-native';
import { leaveFor } from '@/components/shared/college/OutsideLink';
import Text from '@/components/ui/content/Text';
import { splitAtLinks } from '@/lib/linksInText';

// A browser's own link is the one that a keyboard can follow.
const opening = (url) =>
  Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
    : { onPress: () => leaveFor(url) };

/** What someone typed, in which web and email addresses open. */
export default function TextWithLinks({ children }) {
  return (
    <Text selectable>
      {splitAtLinks(children).map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            tone="primary"
            style={styles.link}
            {...opening(url)}
          >
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
