import { posix } from 'node:path';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { CatalogFileError, TOO_MUCH_CONTENT_MESSAGE } from '../table';

// A workbook of 200,000 rows and 40 columns expands to about 400 MB.
const MAX_EXPANDED_BYTES = 512 * 1024 * 1024;

export type Attributes = Record<string, string | undefined>;

/** Element names arrive without their namespace prefix. */
export interface XmlHandlers {
  onOpen?: (name: string, attributes: Attributes) => void;
  /** `text` is the content of an element that has no children. */
  onClose?: (name: string, text: string, attributes: Attributes) => void;
}

export interface Relationship {
  /** The last segment of the type's URI, such as `worksheet`. */
  type: string;
  /** The path of a part in the archive, or an external URL. */
  target: string;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** An Office Open XML package. Its parts are parsed as they inflate, and never held whole. */
export class XmlArchive {
  private constructor(
    private readonly zipFile: yauzl.ZipFile,
    private readonly entries: Map<string, yauzl.Entry>,
  ) {}

  static async open(content: Buffer): Promise<XmlArchive> {
    const zipFile = await yauzl.fromBufferPromise(content);
    const entries = new Map<string, yauzl.Entry>();
    let expandedBytes = 0;
    for await (const entry of zipFile.eachEntry()) {
      entries.set(entry.fileName.toLowerCase(), entry);
      // yauzl aborts a stream that outgrows its declared size, so this sum is an upper bound.
      expandedBytes += entry.uncompressedSize;
    }
    if (expandedBytes > MAX_EXPANDED_BYTES) {
      throw new CatalogFileError(TOO_MUCH_CONTENT_MESSAGE, 'too_large');
    }
    return new XmlArchive(zipFile, entries);
  }

  async readChunks(path: string): Promise<AsyncIterable<string>> {
    const entry = this.entries.get(path.toLowerCase());
    if (!entry) throw new Error(`The archive has no part at path=${path}`);
    const stream = await this.zipFile.openReadStreamPromise(entry);
    return stream.setEncoding('utf8');
  }

  async parsePart(path: string, { onOpen, onClose }: XmlHandlers): Promise<void> {
    const parser = new SaxesParser({ xmlns: false, position: false });
    let text = '';
    parser.on('opentag', ({ name, attributes }) => {
      text = '';
      onOpen?.(removePrefix(name), attributes);
    });
    parser.on('text', (fragment) => (text += fragment));
    parser.on('cdata', (fragment) => (text += fragment));
    parser.on('closetag', ({ name, attributes }) =>
      onClose?.(removePrefix(name), text, attributes),
    );

    for await (const chunk of await this.readChunks(path)) parser.write(chunk);
    parser.close();
  }

  /** Returns the relationships of the part at `path` by id. The package itself has the path ''. */
  async readRelationships(path: string): Promise<Map<string | undefined, Relationship>> {
    const directory = posix.dirname(path);
    const relationshipsPath = posix.join(directory, '_rels', `${posix.basename(path)}.rels`);
    const relationships = new Map<string | undefined, Relationship>();
    if (!this.entries.has(relationshipsPath.toLowerCase())) return relationships;

    await this.parsePart(relationshipsPath, {
      onOpen: (name, { Id, Type = '', Target = '', TargetMode }) => {
        if (name !== 'Relationship') return;
        const target =
          TargetMode === 'External' ? Target : posix.resolve('/', directory, Target).slice(1);
        relationships.set(Id, { type: posix.basename(Type), target });
      },
    });
    return relationships;
  }
}

export function findTarget(
  relationships: Map<unknown, Relationship>,
  type: string,
): string | undefined {
  return [...relationships.values()].find((relationship) => relationship.type === type)?.target;
}
