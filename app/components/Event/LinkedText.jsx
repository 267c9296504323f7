import { LinkifyIt } from 'linkify-it';
import { Linking, Text } from 'react-native';
import { toastError } from '../../utils/toast';

// It finds web and mail addresses, and no scheme that could run a script.
const linkify = new LinkifyIt({ fuzzyLink: true })
  .add('ftp:', null)
  .add('//', null);

const open = url => event => {
  event?.preventDefault();
  Linking.openURL(url).catch(toastError);
};

/** An organizer's text, whose addresses can be tapped. */
export default function LinkedText({ text }) {
  const links = linkify.match(text) ?? [];
  const after = at => links[at]?.lastIndex ?? 0;
  return (
    <Text selectable className="text-base text-ink">
      {links.flatMap(({ index, raw, url }, at) => [
        text.slice(after(at - 1), index),
        <Text
          key={index}
          role="link"
          href={url}
          onPress={open(url)}
          className="text-link underline"
        >
          {raw}
        </Text>,
      ])}
      {text.slice(after(links.length - 1))}
    </Text>
  );
}
