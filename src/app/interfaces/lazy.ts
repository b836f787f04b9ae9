/** A port whose code is fetched on first use, which keeps it out of the first load. */
export type Lazy<Port> = () => Promise<Port>;
