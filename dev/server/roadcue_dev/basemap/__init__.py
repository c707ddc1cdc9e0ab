"""Vector tiles of the loaded OSM file, which the map stand-in draws."""
