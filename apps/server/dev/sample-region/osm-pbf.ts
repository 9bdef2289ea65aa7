import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

// Field numbers are those of fileformat.proto and osmformat.proto:
// https://wiki.openstreetmap.org/wiki/PBF_Format

const MAX_ELEMENTS_PER_BLOCK = 8000;
const COORDINATE_UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

export type OsmTags = Record<string, string>;

interface OsmElement {
  id: number;
  tags?: OsmTags;
}

export interface OsmNode extends OsmElement {
  lat: number;
  lon: number;
}

export interface OsmWay extends OsmElement {
  refs: number[];
}

interface OsmRelation extends OsmElement {
  members: { type: (typeof MEMBER_TYPES)[number]; ref: number; role: string }[];
}

export interface OsmData {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

type GetStringIndex = (text: string) => number;
type WriteFields<Element> = (element: Element, writer: PbfWriter, getIndex: GetStringIndex) => void;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function computeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

const writeNode: WriteFields<OsmNode> = (node, writer) => {
  writer.writeSVarintField(1, node.id);
  writer.writeSVarintField(8, Math.round(node.lat * COORDINATE_UNITS_PER_DEGREE));
  writer.writeSVarintField(9, Math.round(node.lon * COORDINATE_UNITS_PER_DEGREE));
};

const writeWay: WriteFields<OsmWay> = (way, writer) => {
  writer.writeVarintField(1, way.id);
  writer.writePackedSVarint(8, computeDeltas(way.refs));
};

const writeRelation: WriteFields<OsmRelation> = ({ id, members }, writer, getStringIndex) => {
  const roleIndexes = members.map((member) => getStringIndex(member.role));
  const typeIndexes = members.map((member) => MEMBER_TYPES.indexOf(member.type));
  writer.writeVarintField(1, id);
  writer.writePackedVarint(8, roleIndexes);
  writer.writePackedSVarint(9, computeDeltas(members.map((member) => member.ref)));
  writer.writePackedVarint(10, typeIndexes);
};

function* encodeDataBlocks<Element extends OsmElement>(
  elements: Element[],
  groupFieldNumber: number,
  writeFields: WriteFields<Element>,
): Generator<Buffer> {
  for (let start = 0; start < elements.length; start += MAX_ELEMENTS_PER_BLOCK) {
    const stringIndexes = new Map([['', 0]]);
    const getStringIndex = (text: string) => {
      if (!stringIndexes.has(text)) stringIndexes.set(text, stringIndexes.size);
      return stringIndexes.get(text)!;
    };
    const writeElement = (element: Element, writer: PbfWriter) => {
      writeFields(element, writer, getStringIndex);
      writer.writePackedVarint(2, Object.keys(element.tags ?? {}).map(getStringIndex));
      writer.writePackedVarint(3, Object.values(element.tags ?? {}).map(getStringIndex));
    };

    const group = encodeMessage((writer) => {
      for (const element of elements.slice(start, start + MAX_ELEMENTS_PER_BLOCK)) {
        writer.writeMessage(groupFieldNumber, writeElement, element);
      }
    });
    const stringTable = encodeMessage((writer) => {
      for (const text of stringIndexes.keys()) writer.writeStringField(1, text);
    });
    const block = encodeMessage((writer) => {
      writer.writeBytesField(1, stringTable);
      writer.writeBytesField(2, group);
    });
    yield encodeFileBlock('OSMData', block);
  }
}

/** Returns the content of an .osm.pbf file. */
export function encodeOsmPbf({ nodes = [], ways = [], relations = [] }: Partial<OsmData>): Buffer {
  const header = encodeMessage((writer) => writer.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    ...encodeDataBlocks(nodes, 1, writeNode),
    ...encodeDataBlocks(ways, 3, writeWay),
    ...encodeDataBlocks(relations, 4, writeRelation),
  ]);
}
