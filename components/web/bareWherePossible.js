import { unstable_createElement as createElement } from 'react-native-web';

const isAttribute = (prop) => /^(aria-|role$|style$|children$)/.test(prop);

/**
 * react-native-web's View and Text set up touch, layout and ref handling for each
 * element, which is most of their cost. One that asks for none is drawn as a bare
 * `tag`. metro.config.cjs gives the results to our own code in a browser.
 */
export const bareWherePossible = (Full, tag, reset) =>
  function Bare(props) {
    return Object.keys(props).every(isAttribute) ? (
      createElement(tag, { ...props, style: [reset, props.style] })
    ) : (
      <Full {...props} />
    );
  };
