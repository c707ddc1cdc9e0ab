"""The server's dev entry: the real API with local stand-ins, a basemap and a demo town."""
