module.exports = async function buildEngine() {
  await require('../dev/engine/buildHostExecutable').buildHostExecutable()
}
