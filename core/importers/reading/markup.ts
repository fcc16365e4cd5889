import { Parser, type Handler } from 'htmlparser2';
import { notABackup } from '../../backup/not-a-backup';
import { withLineFeeds } from './compose-text';
import { withinLimit } from './whole-text';

/** Clipped web pages nest a few hundred deep. The parser slows with every level. */
const MAX_HTML_DEPTH = 1000;

type Events = Pick<Handler, 'onopentag' | 'onclosetag' | 'ontext'>;

/** Reads HTML or XHTML as tags and text, with character references decoded once. */
export function scanHtml(html: string, where: string, events: Events): void {
  let depth = 0;
  const handler: Events = {
    ontext: events.ontext,
    onopentag(name, attributes, isImplied) {
      if (++depth > MAX_HTML_DEPTH) {
        throw notABackup(`${where} nests more than ${MAX_HTML_DEPTH} elements`);
      }
      events.onopentag(name, attributes, isImplied);
    },
    onclosetag(name, isImplied) {
      depth--;
      events.onclosetag(name, isImplied);
    },
  };
  new Parser(handler, { recognizeSelfClosing: true, recognizeCDATA: true }).end(
    withLineFeeds(withinLimit(html, where)),
  );
}
