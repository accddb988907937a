"""The DeviceDriver for Matter devices, a client of the Open Home Foundation's Matter Server."""
