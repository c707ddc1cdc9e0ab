// react-native-yamap-plus ships raw TypeScript that imports these paths. React Native still
// resolves them in the bundle, but publishes their types only from its root.

declare module 'react-native/Libraries/Types/CodegenTypes' {
  import type { CodegenTypes } from 'react-native';

  export type Double = CodegenTypes.Double;
  export type Float = CodegenTypes.Float;
  export type Int32 = CodegenTypes.Int32;
  export type BubblingEventHandler<Payload> = CodegenTypes.BubblingEventHandler<Payload>;
  export type DirectEventHandler<Payload> = CodegenTypes.DirectEventHandler<Payload>;
  export type WithDefault<Value, Default extends Value> = Value | Default;
}

declare module 'react-native/Libraries/Utilities/codegenNativeComponent' {
  export {
    codegenNativeComponent as default,
    type HostComponent as NativeComponentType,
  } from 'react-native';
}

declare module 'react-native/Libraries/Utilities/codegenNativeCommands' {
  export { codegenNativeCommands as default } from 'react-native';
}
