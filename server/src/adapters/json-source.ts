import { getProperty } from 'dot-prop';
import type { HttpSourceSettings } from '../config/settings';
import { fetchGuarded } from './guarded-fetch';

const MAX_REPLY_BYTES = 2 * 1024 * 1024;
const DOT_SEGMENTS = ['.', '..'];

/** A JSON service that the operator described with a URL template, headers and field paths. */
export class JsonSource {
  constructor(
    private readonly settings: HttpSourceSettings,
    private readonly trustedHosts: readonly string[],
    private readonly timeoutMs: number,
  ) {}

  /** Fills the template with `parameters`. Returns the parsed reply, or null for a 404. */
  async fetchReply(parameters: Record<string, string>): Promise<unknown> {
    // No encoding hides a dot segment, which would redirect the request to another path.
    if (Object.values(parameters).some((value) => DOT_SEGMENTS.includes(value))) return null;
    const { status, body } = await fetchGuarded({
      url: expandUrlTemplate(this.settings.urlTemplate, parameters),
      headers: { Accept: 'application/json', ...this.settings.headers },
      timeoutMs: this.timeoutMs,
      maxBytes: MAX_REPLY_BYTES,
      trustedHosts: this.trustedHosts,
    });
    if (status === 404 || status === 204) return null;
    if (status >= 300) throw new Error(`Source answered with status=${status}`);
    return JSON.parse(new TextDecoder().decode(body));
  }

  /** Returns the value at the path mapped to `field`, which defaults to the field's own name. */
  readField(record: unknown, field: string): unknown {
    if (typeof record !== 'object' || record === null) return undefined;
    return getProperty(record, this.settings.fields[field] ?? field);
  }

  /** Returns a string or number field as trimmed text, and null if it is blank or neither. */
  readText(record: unknown, field: string): string | null {
    const value = this.readField(record, field);
    const isText = typeof value === 'string' || typeof value === 'number';
    return (isText && String(value).trim()) || null;
  }
}

function expandUrlTemplate(template: string, parameters: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    const value = parameters[name];
    return value === undefined ? placeholder : encodeURIComponent(value);
  });
}
