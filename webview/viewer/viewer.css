html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

.paper,
.bitmap {
  position: fixed;
  top: 0;
  left: 0;
}

.paper {
  background: #fff;
  box-shadow: 0 1px 4px rgb(15 23 42 / 25%);
}
