package app

// ServeHTTP lets a test supply the listener and the handler.
var ServeHTTP = serveHTTP
