import { onnx } from 'onnx-proto';

const IR_VERSION = 8;
const OPSET_VERSION = 17;

const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

const ELEMENT_TYPES = {
  float32: DataType.FLOAT,
  int32: DataType.INT32,
  int16: DataType.INT16,
  int8: DataType.INT8,
  uint8: DataType.UINT8,
  int64: DataType.INT64,
} as const;

export type ElementType = keyof typeof ELEMENT_TYPES;
/** The name of a tensor in the graph. */
export type Value = string;
/** A plain number is an integer attribute. */
type Attribute =
  number | string | readonly number[] | { readonly float: number };

/** Assembles an ONNX model, operator by operator. */
export class GraphBuilder {
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];

  /** A string in `dims` names an axis of variable length. */
  addInput(
    name: string,
    elementType: ElementType,
    dims: readonly (number | string)[],
  ): Value {
    const dim = dims.map(size =>
      typeof size === 'number' ? { dimValue: size } : { dimParam: size },
    );
    this.inputs.push({
      name,
      type: {
        tensorType: { elemType: ELEMENT_TYPES[elementType], shape: { dim } },
      },
    });
    return name;
  }

  /** Exposes `value`, cast to `elementType`. A cast to an integer type truncates. */
  addOutput(
    name: string,
    value: Value,
    elementType: ElementType = 'float32',
  ): void {
    const elemType = ELEMENT_TYPES[elementType];
    this.nodes.push({
      opType: 'Cast',
      input: [value],
      output: [name],
      attribute: [encodeAttribute('to', elemType)],
    });
    this.outputs.push({ name, type: { tensorType: { elemType } } });
  }

  /** A number among `inputs` becomes a float32 scalar, and an array an int64 vector. */
  addNode(
    opType: string,
    inputs: readonly (Value | number | readonly number[])[],
    attributes: Readonly<Record<string, Attribute>> = {},
  ): Value {
    return this.addMultiOutputNode(opType, inputs, attributes, 1)[0];
  }

  addMultiOutputNode(
    opType: string,
    inputs: readonly (Value | number | readonly number[])[],
    attributes: Readonly<Record<string, Attribute>>,
    outputCount: number,
  ): Value[] {
    const name = `${opType}_${this.nodes.length}`;
    const output = Array.from(
      { length: outputCount },
      (_, index) => `${name}_${index}`,
    );
    this.nodes.push({
      name,
      opType,
      input: inputs.map(input => this.resolveInput(input)),
      output,
      attribute: Object.entries(attributes).map(([key, value]) =>
        encodeAttribute(key, value),
      ),
    });
    return output;
  }

  addCast(value: Value, elementType: ElementType): Value {
    return this.addNode('Cast', [value], { to: ELEMENT_TYPES[elementType] });
  }

  /** Adds a float32 constant whose element at each index is `getElement(...indices)`. */
  addConstant(
    dims: readonly number[],
    getElement: (...indices: number[]) => number,
  ): Value {
    const strides = dims.map((_, axis) => multiplyAll(dims.slice(axis + 1)));
    const data = Float32Array.from(
      { length: multiplyAll(dims) },
      (_, flatIndex) =>
        getElement(
          ...dims.map(
            (size, axis) => Math.floor(flatIndex / strides[axis]) % size,
          ),
        ),
    );
    return this.addInitializer('float32', dims, data);
  }

  addInitializer(
    elementType: ElementType,
    dims: readonly number[],
    data: ArrayBufferView,
  ): Value {
    const name = `constant_${this.initializers.length}`;
    const rawData = new Uint8Array(
      data.buffer,
      data.byteOffset,
      data.byteLength,
    );
    this.initializers.push({
      name,
      dataType: ELEMENT_TYPES[elementType],
      dims: [...dims],
      rawData,
    });
    return name;
  }

  encodeModel(name: string): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        name,
        input: this.inputs,
        output: this.outputs,
        node: this.nodes,
        initializer: this.initializers,
      },
    }).finish();
  }

  private resolveInput(input: Value | number | readonly number[]): Value {
    if (typeof input === 'string') {
      return input;
    }
    return typeof input === 'number'
      ? this.addConstant([], () => input)
      : this.addInitializer(
          'int64',
          [input.length],
          BigInt64Array.from(input, BigInt),
        );
  }
}

/** Functions that each build one graph, by model name. */
export type GraphDefinitions = Readonly<
  Record<string, (graph: GraphBuilder) => void>
>;

function multiplyAll(values: readonly number[]): number {
  return values.reduce((product, value) => product * value, 1);
}

function encodeAttribute(name: string, value: Attribute): onnx.IAttributeProto {
  if (typeof value === 'number') {
    return { name, type: AttributeType.INT, i: value };
  }
  if (typeof value === 'string') {
    return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  }
  return 'float' in value
    ? { name, type: AttributeType.FLOAT, f: value.float }
    : { name, type: AttributeType.INTS, ints: [...value] };
}
